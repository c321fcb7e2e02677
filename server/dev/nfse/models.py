from django.db import models

from enquadre.core.models import AccountOwnedModel


class SimulatedNfse(AccountOwnedModel):
    """Kept per account, because all test accounts share one CPF and would collide on DPS ids."""

    dps_id = models.CharField(max_length=45)
    access_key = models.CharField(max_length=50)
    xml = models.TextField()
    cancellation_xml = models.TextField(blank=True)
