{% extends "dev/base.html" %}
{% block content %}
  <h1>Stand-ins</h1>
  <p class="card">In development, these pages take the place of the outside services. Nothing leaves this machine.</p>
  <p class="card">
    Test A1 certificates, to upload under Settings: <a href="/dev/certificate.pfx">valid</a> and
    <a href="/dev/certificate.pfx?expired">expired</a>. Their password is <code>enquadre-dev</code>.
  </p>
{% endblock %}
