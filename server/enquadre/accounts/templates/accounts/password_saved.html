{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Password <em>saved</em>" %}</h1>
  <p class="card">{% translate "Open Enquadre on your phone and sign in with the new password." %}</p>
  <a class="button" href="enquadre://">{% translate "Open the app" %}</a>
{% endblock %}
