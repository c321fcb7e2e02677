{% extends "core/page.html" %}
{% block content %}
  <h1>{% block heading %}{% endblock %}</h1>
  <p class="card">{% block explanation %}{% endblock %}</p>
  {% include "patient_links/crisis_numbers.html" %}
{% endblock %}
