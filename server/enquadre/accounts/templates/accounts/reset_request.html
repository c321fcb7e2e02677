{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Forgot your <em>password?</em>" %}</h1>
  <p class="secondary">{% translate "Enter your account’s e-mail, and we will send a link to choose a new one." %}</p>
  <form method="post">
    {% include "accounts/form_fields.html" %}
    <button class="button">{% translate "Send the link" %}</button>
  </form>
{% endblock %}
