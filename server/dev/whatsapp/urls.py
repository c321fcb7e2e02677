from csp.constants import SELF
from csp.decorators import csp_update
from django.urls import path

from dev.whatsapp.views import send_reply, show_chat

allow_polling = csp_update({"connect-src": [SELF]})

urlpatterns = [
    path("dev/whatsapp", allow_polling(show_chat)),
    path("dev/whatsapp/<str:phone>", allow_polling(show_chat), name="dev-chat"),
    path("dev/whatsapp/<str:phone>/replies", send_reply, name="dev-chat-reply"),
]
