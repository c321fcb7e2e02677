{% extends "account_data/base.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "This download <em>has expired</em>" %}</h1>
  <p class="card">{% translate "For your safety, the address works for 10 minutes. Start the download again in the app, or sign in here." %}</p>
  <a class="button" href="{% url 'my-data' %}">{% translate "Sign in" %}</a>
{% endblock %}
