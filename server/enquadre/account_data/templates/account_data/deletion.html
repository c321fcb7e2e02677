{% extends "account_data/base.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Delete <em>account</em>" %}</h1>
  <section class="card">
    <h2>{% translate "Keeping the records is your duty" %}</h2>
    <p class="secondary">{% translate "The CFP requires at least 5 years (Resolução 01/2009), and Lei 13.787/2018 sets 20 years from the last entry. After the deletion, Enquadre has no copy to give you." %}</p>
    <form method="post" action="{% url 'my-data-export' %}">
      {% csrf_token %}
      <button class="button">{% translate "Export my data first" %}</button>
    </form>
  </section>
  <section class="card">
    <h2>{% translate "What happens" %}</h2>
    <ul class="secondary">
      <li>{% translate "Reminders, patient links and calendar sync stop at once." %}</li>
      <li>{% translate "Everything is erased for good after 14 days. Until then, you can change your mind." %}</li>
      <li>{% translate "Deleting the account does not cancel a subscription. Do that on the website." %}</li>
    </ul>
  </section>
  <form method="post">
    {% include "accounts/form_fields.html" %}
    <button class="button danger">{% translate "Delete my account" %}</button>
  </form>
  <a class="button plain" href="{% url 'my-data' %}">{% translate "Keep my account" %}</a>
{% endblock %}
