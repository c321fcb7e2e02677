from datetime import date

import factory

from enquadre.patients.models import Patient


class PatientFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Patient

    name = "Marina Albuquerque"
    birth_date = date(1992, 3, 14)
    phone = "+5511987654321"
