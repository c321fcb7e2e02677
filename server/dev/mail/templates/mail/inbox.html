{% extends "dev/base.html" %}
{% block title %}Mail{% endblock %}
{% block content %}
  <h1>Mail</h1>
  {% for email in emails %}
    <article class="card">
      <h2>{{ email.subject }}</h2>
      <div class="secondary">To {{ email.recipients }} · {{ email.created_at|timesince }} ago</div>
      <p>{{ email.body|urlize|linebreaksbr }}</p>
      {% for attachment in email.attachments.all %}
        <a href="{% url 'dev-mail-attachment' attachment.id %}">{{ attachment.filename }}</a>
      {% endfor %}
    </article>
  {% empty %}
    <p class="card">No mail has been sent.</p>
  {% endfor %}
{% endblock %}
