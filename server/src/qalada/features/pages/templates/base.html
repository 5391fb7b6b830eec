<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }} · Qalada</title>
  <meta property="og:site_name" content="Qalada">
  <meta property="og:type" content="{{ open_graph_type | default('website') }}">
  <meta property="og:locale" content="{{ language }}_KZ">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:url" content="{{ page_url }}">
  {% if description | default(none) %}
  <meta name="description" property="og:description" content="{{ description }}">
  {% endif %}
  {% if cover_url | default(none) %}
  <meta property="og:image" content="{{ cover_url }}">
  <meta name="twitter:card" content="summary_large_image">
  {% endif %}
  <style>{{ styles }}</style>
</head>
<body>
  <header>
    <div>
      <strong>Qalada</strong>
      {% if language == "ru" %}
      <a href="?lang=kk" lang="kk">Қазақша</a>
      {% else %}
      <a href="?lang=ru" lang="ru">Русский</a>
      {% endif %}
    </div>
  </header>
  <main>
    <article>
      {% if cover_url | default(none) %}
      <img class="cover" src="{{ cover_url }}" alt="">
      {% endif %}
      <div class="content">
        <p class="meta">{% block meta %}{% endblock %}</p>
        <h1>{{ title }}</h1>
        {% if app_url is defined %}
        <a class="button" href="{{ app_url }}">{{ text.open_in_app }}</a>
        {% endif %}
        {% block content %}{% endblock %}
      </div>
    </article>
  </main>
  <footer>
    <a href="{{ public_url }}/legal/terms?lang={{ language }}">{{ text.terms }}</a>
    <a href="{{ public_url }}/legal/privacy?lang={{ language }}">{{ text.privacy }}</a>
    <a href="{{ public_url }}/legal/delete-account?lang={{ language }}">{{ text.delete_account }}</a>
    <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>
  </footer>
</body>
</html>
