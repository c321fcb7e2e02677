from rest_framework import mixins

from enquadre.core.views import AccountScopedViewSet
from enquadre.records.anamnesis.serializers import AnamnesisSerializer
from enquadre.records.models import Anamnesis


class AnamnesisViewSet(mixins.ListModelMixin, AccountScopedViewSet[Anamnesis]):
    queryset = Anamnesis.objects.select_related("link__message")
    serializer_class = AnamnesisSerializer
