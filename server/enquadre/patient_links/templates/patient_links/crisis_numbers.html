{% load i18n %}
<aside class="banner">
  {% blocktranslate trimmed %}
    If you need help right now, call <a href="tel:188">CVV 188</a> (free, 24 hours).
    In an emergency, call <a href="tel:192">SAMU 192</a>.
  {% endblocktranslate %}
</aside>
