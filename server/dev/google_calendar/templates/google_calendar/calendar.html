{% extends "dev/base.html" %}
{% load static tz %}
{% block title %}Calendar{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'google_calendar/calendar.css' %}">{% endblock %}
{% block content %}
  <h1>Google Calendar</h1>
  {% if account %}
    <p class="secondary">
      An edit here reaches the app within half a minute. Reload to see the app's changes.
      {% for email in emails %}<a href="{% url 'dev-calendar' email %}">{{ email }}</a> {% endfor %}
    </p>
    <form class="card controls" method="post" action="{% url 'dev-calendar-account' account.email %}">
      {% csrf_token %}
      <h2>{{ account.email }} <span class="secondary">{{ account.refresh_tokens|yesno:"Access granted,No access" }}</span></h2>
      <button class="button" name="action" value="revoke">Revoke access</button>
      <button class="button" name="action" value="delete_calendar">Delete calendar</button>
      <button class="button" name="action" value="expire_sync_tokens">Expire sync token</button>
      <button class="button" name="action" value="toggle_outage">{{ account.has_outage|yesno:"End outage,Start outage" }}</button>
    </form>
    {% timezone time_zone %}
      {% for event in events %}
        {% ifchanged %}<h3>{{ event.start|date:"l, j F Y" }}</h3>{% endifchanged %}
        <form class="card controls event" method="post" action="{% url 'dev-calendar-event' account.email event.id %}" aria-label="{{ event.title }}">
          {% csrf_token %}
          <h2>{{ event.title }}{% if event.is_all_day %} <span class="secondary">All day</span>{% endif %}</h2>
          <label>Start <input type="datetime-local" name="start" value="{{ event.start|date:'Y-m-d\TH:i' }}" required></label>
          <label>Minutes <input type="number" name="duration_minutes" value="{{ event.duration_minutes }}" min="1" max="9999" required></label>
          <button class="button primary" name="action" value="move">Save</button>
          <button class="button" name="action" value="make_all_day">Make all-day</button>
          <button class="button" name="action" value="delete">Delete</button>
        </form>
      {% empty %}
        <p class="card">{{ account.calendar_id|yesno:"The Enquadre calendar has no events.,There is no Enquadre calendar." }}</p>
      {% endfor %}
    {% endtimezone %}
  {% else %}
    <p class="card">Nothing is connected yet. In the app, open Settings, then Google Calendar.</p>
  {% endif %}
{% endblock %}
