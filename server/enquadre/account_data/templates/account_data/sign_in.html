{% extends "account_data/base.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Your <em>data</em>" %}</h1>
  <p class="secondary">{% translate "Export your records or delete your account, even without an active subscription." %}</p>
  <form method="post">
    {% include "accounts/form_fields.html" %}
    <button class="button">{% translate "Sign in" %}</button>
  </form>
  <a class="button plain" href="{% url 'password_reset' %}">{% translate "I forgot my password" %}</a>
{% endblock %}
