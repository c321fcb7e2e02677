{% extends "dev/base.html" %}
{% block content %}
  <h1>Stand-ins</h1>
  <p class="card">In development, these pages take the place of the outside services. Nothing leaves this machine.</p>
{% endblock %}
