import factory

from enquadre.accounts.models import Account

PASSWORD = "test-password"


class AccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Account

    owner_email = factory.Sequence(lambda index: f"owner{index}@example.com")
    password = factory.django.Password(PASSWORD)
    name = "Helena Prado"
    reg_number = "06/154321"
    cpf = "52998224725"
    plan = Account.Plan.PERFORMANCE
