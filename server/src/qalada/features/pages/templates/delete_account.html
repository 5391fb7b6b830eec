{% extends "base.html" %}
{% set title = text.delete_account %}

{% macro field(name, label) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" required{{ kwargs | xmlattr }}
  {%- if error is defined %} aria-invalid="true" aria-describedby="error"{% endif %}>
{% if error is defined %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}

{% block content %}
{% if step == "done" %}
<p role="status">{{ text.deleted }}</p>
{% else %}
<p>{{ text.deletion_scope }}</p>
<form method="post" action="?lang={{ language }}">
  {% if step == "email" %}
  {{ field("email", text.email, type="email", autocomplete="email", value=email) }}
  <button class="button">{{ text.request_code }}</button>
  {% else %}
  <p>{{ text.code_sent }} <strong>{{ email }}</strong></p>
  <input type="hidden" name="email" value="{{ email }}">
  {{ field("code", text.code, inputmode="numeric", autocomplete="one-time-code", pattern="[0-9]{6}") }}
  <button class="button negative">{{ text.confirm_deletion }}</button>
  <a href="?lang={{ language }}">{{ text.restart }}</a>
  {% endif %}
</form>
{% endif %}
{% endblock %}
