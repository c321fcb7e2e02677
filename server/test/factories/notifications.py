import factory

from enquadre.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    title = "Marina pediu para remarcar"
    body = "Sessão de terça, às 10:00."
