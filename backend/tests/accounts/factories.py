from uuid import uuid4

import factory

from apps.accounts.callers import compute_installation_digest
from apps.accounts.models import Installation, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.org")


class EditorFactory(UserFactory):
    is_staff = True


class AdministratorFactory(EditorFactory):
    is_superuser = True


class InstallationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Installation

    id_digest = factory.LazyFunction(lambda: compute_installation_digest(uuid4()))
