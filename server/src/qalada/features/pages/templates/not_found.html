{% extends "base.html" %}
{% set title = text.not_found %}

{% block content %}
<p>{{ text.not_found_hint }}</p>
{% endblock %}
