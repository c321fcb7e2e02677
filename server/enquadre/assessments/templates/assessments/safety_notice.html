{% load i18n %}
<p class="safety-note">
  {% blocktranslate trimmed %}
    Answers are not watched live, and may take a while to be read. Outside Brazil, call your local emergency number.
  {% endblocktranslate %}
</p>
