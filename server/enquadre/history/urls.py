from django.urls import path

from enquadre.history.views import HistoryView

urlpatterns = [path("history", HistoryView.as_view())]
