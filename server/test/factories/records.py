from datetime import date

import factory

from enquadre.records.models import (
    Anamnesis,
    AnamnesisKind,
    Formulation,
    FormulationRevision,
    NoteRevision,
    ProgressNote,
    RecordEvent,
    RecordEventKind,
)
from test.factories.patient_links import PatientLinkFactory
from test.factories.patients import PatientFactory


class ProgressNoteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ProgressNote

    patient = factory.SubFactory(PatientFactory)
    clinical_date = date(2027, 1, 4)
    complaint = "Ansiedade antes de reuniões."
    content = "Relata duas crises na semana."
    observations = "Identificou o pensamento automático."
    plan = "Manter o registro de pensamentos."


class NoteRevisionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = NoteRevision

    note = factory.SubFactory(ProgressNoteFactory)
    clinical_date = date(2027, 1, 4)
    content = "Relata uma crise na semana."


class FormulationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Formulation

    patient = factory.SubFactory(PatientFactory)
    body = "Ansiedade social mantida por evitação."


class FormulationRevisionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FormulationRevision

    formulation = factory.SubFactory(FormulationFactory)
    body = "Hipótese inicial de ansiedade social."


class AnamnesisFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Anamnesis

    patient = factory.SubFactory(PatientFactory)
    link = factory.SubFactory(PatientLinkFactory, patient=factory.SelfAttribute("..patient"))
    kind = AnamnesisKind.ADULT


class RecordEventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RecordEvent

    patient = factory.SubFactory(PatientFactory)
    kind = RecordEventKind.EXPORT
