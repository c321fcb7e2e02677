{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "This page <em>is no longer valid</em>" %}</h1>
  <p class="card">{% translate "Go back to Enquadre and open Settings, then Google Calendar. If it is not connected yet, connect again from there." %}</p>
{% endblock %}
