from datetime import date, timedelta

import factory
from django.utils import timezone

from enquadre.supervision.models import Meeting, Opinion, SupervisionCase, SupervisionGroup


class SupervisionCaseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SupervisionCase

    alias = "Caso Ipê"
    summary = "Adulta com queixa de ansiedade no trabalho."


class OpinionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Opinion

    case = factory.SubFactory(SupervisionCaseFactory)
    body = "Sugiro retomar o contrato terapêutico."
    date = date(2027, 1, 5)


class SupervisionGroupFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SupervisionGroup

    name = "Grupo de terça"
    members = ["Paula Rezende", "Diego Martins"]


class MeetingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Meeting

    group = factory.SubFactory(SupervisionGroupFactory)
    date = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))
    notes = "Discutir o manejo de faltas."
