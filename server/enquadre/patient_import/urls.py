from django.urls import path

from enquadre.patient_import.views import ImportPreviewView, ImportView

urlpatterns = [
    path("patient-import", ImportView.as_view()),
    path("patient-import/preview", ImportPreviewView.as_view()),
]
