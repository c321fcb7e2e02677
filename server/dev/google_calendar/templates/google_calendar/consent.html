{% extends "dev/base.html" %}
{% load static %}
{% block title %}Google consent{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'google_calendar/calendar.css' %}">{% endblock %}
{% block content %}
  <section class="card consent">
    <p class="secondary">This page stands in for Google's consent screen.</p>
    <h1>Enquadre wants access to your Google Account</h1>
    <p><strong>{{ email }}</strong></p>
    <p>Make secondary calendars, and see, create, change and delete events on them.</p>
    <p class="secondary">{{ scope }}</p>
    <p class="controls">
      <a class="button" href="{{ callback_url }}&amp;error=access_denied">Cancel</a>
      <a class="button primary" href="{{ callback_url }}&amp;code={{ code|urlencode }}">Allow</a>
    </p>
  </section>
{% endblock %}
