{% extends "dev/base.html" %}
{% block title %}NFS-e{% endblock %}
{% block content %}
  <h1>NFS-e</h1>
  <p class="card">
    Every invoice is issued, except that a payer with CPF {{ unregistered_cpf }} is rejected. To issue one,
    the account needs tax settings and the <a href="/dev/certificate.pfx">test certificate</a>.
  </p>
  {% for invoice in invoices %}
    <article class="card">
      <h2>No. {{ invoice.number }} · {{ invoice.customer_name|default:"No customer" }} · R$ {{ invoice.amount }}</h2>
      <div class="secondary">
        {{ invoice.row.cancellation_xml|yesno:"Cancelled,Issued" }} · {{ invoice.row.access_key }} ·
        {{ invoice.row.created_at|timesince }} ago
      </div>
      <details><summary>XML</summary><code>{{ invoice.row.xml }}</code></details>
    </article>
  {% empty %}
    <p class="card">No invoice has been issued.</p>
  {% endfor %}
{% endblock %}
