{% extends "dev/base.html" %}
{% block content %}
  <h1>Stand-ins</h1>
  <p class="secondary">In development, these pages replace the outside services. Nothing leaves this machine.</p>
  <section class="card">
    <h2><a href="/dev/whatsapp">WhatsApp</a></h2>
    Each patient's chat. Answer a reminder, or open an anamnesis, scale or signature link.
  </section>
  <section class="card">
    <h2><a href="/dev/mail">Mail</a></h2>
    Every e-mail that the server sent.
  </section>
  <section class="card">
    <h2><a href="/dev/calendar">Google Calendar</a></h2>
    Move or delete an event, revoke access, or simulate an outage.
  </section>
  <section class="card">
    <h2><a href="/dev/nfse">NFS-e</a></h2>
    The invoices that the tax authority would have received.
  </section>
  <section class="card">
    <h2>A1 certificates</h2>
    To upload under Settings: <a href="/dev/certificate.pfx">valid</a> and
    <a href="/dev/certificate.pfx?expired">expired</a>. Their password is <code>enquadre-dev</code>.
  </section>
{% endblock %}
