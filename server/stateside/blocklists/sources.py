"""The categories of the web shield and the default list sources."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field


class Category(StrEnum):
    ADS = "ads"
    TRACKERS = "trackers"
    PHISHING = "phishing"  # Includes malware.
    ADULT = "adult"


class BlocklistSource(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    name: str = Field(min_length=1)
    category: Category
    url: str = Field(pattern=r"^https?://\S+$")


def _create_github_source(name: str, category: Category, path: str) -> BlocklistSource:
    return BlocklistSource(
        name=name, category=category, url=f"https://raw.githubusercontent.com/{path}"
    )


# Each license allows commercial use. docs/web-shield.md has the required credits.
DEFAULT_SOURCES = [
    _create_github_source("AdAway", Category.ADS, "AdAway/adaway.github.io/master/hosts.txt"),
    _create_github_source("hostsVN", Category.ADS, "bigdargon/hostsVN/master/hosts"),
    _create_github_source(
        "Block List Project tracking",
        Category.TRACKERS,
        "blocklistproject/Lists/master/tracking.txt",
    ),
    _create_github_source(
        "add.2o7Net", Category.TRACKERS, "FadeMind/hosts.extras/master/add.2o7Net/hosts"
    ),
    _create_github_source(
        "Block List Project phishing",
        Category.PHISHING,
        "blocklistproject/Lists/master/phishing.txt",
    ),
    _create_github_source(
        "Block List Project ransomware",
        Category.PHISHING,
        "blocklistproject/Lists/master/ransomware.txt",
    ),
    _create_github_source(
        "Badd-Boyz-Hosts", Category.PHISHING, "mitchellkrogza/Badd-Boyz-Hosts/master/hosts"
    ),
    _create_github_source(
        "KADhosts", Category.PHISHING, "FiltersHeroes/KADhosts/master/KADhosts.txt"
    ),
    _create_github_source(
        "Sinfonietta", Category.ADULT, "Sinfonietta/hostfiles/master/pornography-hosts"
    ),
    _create_github_source(
        "Clefspeare13",
        Category.ADULT,
        "StevenBlack/hosts/master/extensions/porn/clefspeare13/hosts",
    ),
]
