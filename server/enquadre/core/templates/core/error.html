{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  {% if code == "not_found" %}
    <h1>{% translate "Page <em>not found</em>" %}</h1>
    <p class="card">{% translate "Check that the address is complete, or open the link again from the message that you received." %}</p>
  {% elif code == "csrf_failed" %}
    <h1>{% translate "This page <em>has expired</em>" %}</h1>
    <p class="card">{% translate "Go back, reload the page and try again. The browser must accept cookies." %}</p>
  {% elif code == "server_error" %}
    <h1>{% translate "Something <em>went wrong</em>" %}</h1>
    <p class="card">{% translate "The problem is on our side. Wait a moment, then go back and try again." %}</p>
  {% else %}
    <h1>{% translate "This request <em>was not accepted</em>" %}</h1>
    <p class="card">{% translate "Go back to the previous page and continue from there." %}</p>
  {% endif %}
{% endblock %}
