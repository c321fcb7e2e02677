from django.urls import path

from enquadre.history.record_pdf.views import RecordExportView
from enquadre.history.views import HistoryView

urlpatterns = [path("history", HistoryView.as_view()), path("record-exports", RecordExportView.as_view())]
