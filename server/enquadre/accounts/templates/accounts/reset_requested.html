{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Check your <em>e-mail</em>" %}</h1>
  <p class="card">{% translate "If that address has an account, a link is on its way. It is valid for 24 hours. Look in the spam folder too." %}</p>
{% endblock %}
