{% extends "base.html" %}
{% set title = item.title %}
{% set is_cancelled = item.status == "cancelled" %}
{% set description = (text.cancelled if is_cancelled else format_time(item.starts_at)) ~ " · " ~ item.venue_text %}
{% set cover_url = item.cover_url %}

{% block meta %}
<span class="badge">{{ text[item.category] }}</span>
{% if is_cancelled %}<span class="badge negative">{{ text.cancelled }}</span>{% endif %}
{% endblock %}

{% block content %}
<dl>
  <dt>{{ text.starts }}</dt><dd>{{ format_time(item.starts_at) }}</dd>
  {% if item.ends_at %}
  <dt>{{ text.ends }}</dt><dd>{{ format_time(item.ends_at) }}</dd>
  {% endif %}
  <dt>{{ text.venue }}</dt><dd>{{ item.venue_text }}</dd>
  {% if item.price_text %}
  <dt>{{ text.price }}</dt><dd>{{ item.price_text }}</dd>
  {% endif %}
  {% if item.ticket_url and not is_cancelled %}
  <dt>{{ text.tickets }}</dt><dd><a href="{{ item.ticket_url }}">{{ item.ticket_url }}</a></dd>
  {% endif %}
</dl>
{{ item.description_md | markdown }}
{% endblock %}
