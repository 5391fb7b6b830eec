{% extends "base.html" %}
{% set title = item.name %}
{% set description = item.address %}

{% block meta %}
{% for category in item.categories %}
<span class="badge">{{ category.name_kk if language == "kk" else category.name_ru }}</span>
{% endfor %}
{% if item.is_archived %}<span class="badge negative">{{ text.archived }}</span>{% endif %}
{% endblock %}

{% block content %}
<dl>
  <dt>{{ text.address }}</dt><dd>{{ item.address }}</dd>
  {% if item.rating_average %}
  <dt>{{ text.rating }}</dt><dd>{{ item.rating_average }} ({{ item.rating_count }})</dd>
  {% endif %}
  {% if item.phones %}
  <dt>{{ text.phone }}</dt>
  {% for phone in item.phones %}
  <dd><a href="tel:{{ phone }}">{{ phone }}</a></dd>
  {% endfor %}
  {% endif %}
  {% if item.website %}
  <dt>{{ text.website }}</dt><dd><a href="{{ item.website }}">{{ item.website }}</a></dd>
  {% endif %}
</dl>
{% endblock %}
