{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    {# Chat previews show the title, so it never names the patient or the purpose. #}
    <title>Enquadre</title>
    <link rel="icon" href="{% static 'core/mark.svg' %}">
    <link rel="stylesheet" href="{% static 'core/page.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>
      <img class="mark" src="{% static 'core/mark.svg' %}" alt="Enquadre" width="44" height="44">
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
