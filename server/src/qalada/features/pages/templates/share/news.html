{% extends "base.html" %}
{% set title = item.title %}
{% set body = item.body_md | markdown %}
{% set description = body | description %}
{% set cover_url = item.cover_url %}
{% set open_graph_type = "article" %}

{% block meta %}
<span class="badge">{{ text[item.scope] }}</span> {{ format_time(item.published_at) }}
{% endblock %}

{% block content %}
{{ body }}
{% if item.source_label %}
<p class="meta">{{ text.source }}: {{ item.source_label }}</p>
{% endif %}
{% endblock %}
