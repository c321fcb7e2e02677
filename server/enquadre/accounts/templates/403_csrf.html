{% extends "core/page.html" %}
{% load i18n %}
{# Django renders this template outside any view, so no language has been chosen. #}
{% block content %}
  {% language "pt-BR" %}
    <h1 lang="pt-BR">{% translate "This page <em>has expired</em>" %}</h1>
    <p class="card" lang="pt-BR">{% translate "Go back, reload the page and try again. The browser must accept cookies." %}</p>
  {% endlanguage %}
{% endblock %}
