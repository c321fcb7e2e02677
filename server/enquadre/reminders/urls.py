from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.reminders.views import ReminderSettingsView, ReminderViewSet
from enquadre.reminders.webhook import WhatsAppWebhookView

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("reminders", ReminderViewSet, basename="reminders")

urlpatterns = [
    path("reminder-settings", ReminderSettingsView.as_view()),
    path("webhooks/whatsapp", WhatsAppWebhookView.as_view()),
    *router.urls,
]
