{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}Stand-ins{% endblock %} · Enquadre dev</title>
    <link rel="stylesheet" href="{% static 'dev/dev.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <nav>
      <a href="/dev"><strong>Enquadre dev</strong></a>
      <a href="/dev/whatsapp">WhatsApp</a>
      <a href="/dev/mail">Mail</a>
      <a href="/dev/calendar">Calendar</a>
      <a href="/dev/nfse">NFS-e</a>
    </nav>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
