{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Document <em>signed</em>" %}</h1>
  <p class="secondary">{% translate "Download your copy and keep it. It is available here for up to 7 days." %}</p>
  <section class="card">
    <h2>{{ content.title }}</h2>
    <div>{{ content.author_name }}</div>
    <div class="secondary">{{ content.author_registration }}</div>
    <a class="button" href="?download">{% translate "Download PDF" %}</a>
  </section>
  {% include "patient_links/crisis_numbers.html" %}
{% endblock %}
