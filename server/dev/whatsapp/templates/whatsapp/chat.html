{% extends "dev/base.html" %}
{% load static %}
{% block title %}WhatsApp{% endblock %}
{% block head %}
  <link rel="stylesheet" href="{% static 'whatsapp/chat.css' %}">
  <script src="{% static 'whatsapp/chat.js' %}" defer></script>
{% endblock %}
{% block content %}
  <p class="secondary">
    Each patient's phone. Replies go to the real webhook. A number that ends in {{ unreachable_phone_suffix }} is not on WhatsApp.
  </p>
  <div class="layout" data-version="{{ chats.0.last_message_at|date:'c' }}">
    <section class="chat">
      <h1>{{ name|default:"No messages yet" }} <span>{{ phone }}</span></h1>
      <div class="messages">
        {% for message in chat_messages %}
          <article class="message{% if message.is_from_patient %} from-patient{% endif %}">
            <p>{{ message.content.text|linebreaksbr }} <time>{{ message.created_at|date:"j M, H:i" }}</time></p>
            {% for button in message.content.template.buttons %}
              {% if button.kind == "url" %}
                <a href="/p/{{ button.value }}">{{ button.label }}</a>
              {% else %}
                <form method="post" action="{% url 'dev-chat-reply' phone %}">
                  {% csrf_token %}
                  <input type="hidden" name="payload" value="{{ button.value }}">
                  <button name="text" value="{{ button.label }}">{{ button.label }}</button>
                </form>
              {% endif %}
            {% endfor %}
          </article>
        {% endfor %}
      </div>
      {% if phone %}
        <form class="composer" method="post" action="{% url 'dev-chat-reply' phone %}">
          {% csrf_token %}
          <input name="text" aria-label="Message" placeholder="Message" autocomplete="off" required>
          <button>Send</button>
        </form>
      {% endif %}
    </section>
    <ul class="chats">
      {% for chat in chats %}
        <li>
          <a href="{% url 'dev-chat' chat.phone %}"{% if chat.phone == phone %} aria-current="page"{% endif %}>
            {{ chat.name }} <span class="secondary">{{ chat.phone }}</span>
            <time>{{ chat.last_message_at|date:"j M, H:i" }}</time>
          </a>
        </li>
      {% endfor %}
    </ul>
  </div>
{% endblock %}
