import factory

from dev.certificates import install_test_certificate
from enquadre.certificates.models import Certificate


class CertificateFactory(factory.django.DjangoModelFactory):
    """Installs a working certificate for the active account. Pass a past `expires_at` for an expired one."""

    class Meta:
        model = Certificate

    @classmethod
    def _create(cls, model_class, **fields):
        install_test_certificate()
        certificate, _ = model_class.objects.update_or_create(defaults=fields)
        return certificate
