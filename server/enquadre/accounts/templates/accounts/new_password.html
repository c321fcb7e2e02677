{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  {% if validlink %}
    <h1>{% translate "Choose your <em>password</em>" %}</h1>
    <p class="secondary">{% translate "Saving it signs your account out of every phone." %}</p>
    <form method="post">
      {# Tells a password manager which login the password belongs to. #}
      <input hidden autocomplete="username" value="{{ form.user.owner_email }}">
      {% include "accounts/form_fields.html" %}
      <button class="button">{% translate "Save password" %}</button>
    </form>
  {% else %}
    <h1>{% translate "This link <em>no longer works</em>" %}</h1>
    <p class="card">{% translate "A password link is valid for 24 hours and works once." %}</p>
    <a class="button" href="{% url 'password_reset' %}">{% translate "Ask for a new link" %}</a>
  {% endif %}
{% endblock %}
