"""The parts of Google Play's replies and notifications that the server reads."""

from pydantic import AliasPath, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class PlayModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class LineItem(PlayModel):
    product_id: str
    # Absent while the purchase is pending, and on the future item of a deferred plan change.
    expiry_time: AwareDatetime | None = None
    base_plan_id: str = Field("", validation_alias=AliasPath("offerDetails", "basePlanId"))
    auto_renew_enabled: bool = Field(
        False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchase(PlayModel):
    """The `SubscriptionPurchaseV2` resource."""

    subscription_state: str
    acknowledgement_state: str = ""
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    account_id: str | None = Field(
        None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )
    # A resubscription on the store's own page has these two fields in place of the two above.
    expired_purchase_token: str | None = Field(
        None, validation_alias=AliasPath("outOfAppPurchaseContext", "expiredPurchaseToken")
    )
    expired_account_id: str | None = Field(
        None,
        validation_alias=AliasPath(
            "outOfAppPurchaseContext",
            "expiredExternalAccountIdentifiers",
            "obfuscatedExternalAccountId",
        ),
    )


class DeveloperNotification(PlayModel):
    package_name: str
    changed_purchase_token: str | None = Field(
        None, validation_alias=AliasPath("subscriptionNotification", "purchaseToken")
    )
    voided_purchase_token: str | None = Field(
        None, validation_alias=AliasPath("voidedPurchaseNotification", "purchaseToken")
    )
