"""A factory for saved breach checks."""

import factory

from stateside.breach.models import BreachCheck, hash_email
from stateside.clock import get_today
from tests.factories import ModelFactory, UserFactory


class BreachCheckFactory(ModelFactory):
    class Meta:
        model = BreachCheck

    class Params:
        user = factory.SubFactory(UserFactory)
        email = factory.Sequence(lambda index: f"checked{index}@example.com")

    user_id = factory.SelfAttribute("user.id")
    email_hash = factory.LazyAttribute(lambda check: hash_email(check.email))
    checked_at = factory.LazyFunction(get_today)
    breaches = factory.LazyFunction(list)
