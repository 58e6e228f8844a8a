-- The rules that Family mode adds to the adult list: SafeSearch, and no DNS over HTTPS.

local GOOGLE_SAFE_SEARCH_HOST = "forcesafesearch.google.com"
local YOUTUBE_RESTRICTED_HOST = "restrict.youtube.com"

-- Google Search also runs under country domains, such as google.de and google.co.uk.
local GOOGLE_PATTERNS = { "^google%.com$", "^google%.cat$", "^google%.%l%l$", "^google%.com?%.%l%l$" }

local SAFE_SEARCH_HOSTS = {
  ["bing.com"] = "strict.bing.com",
  ["www.bing.com"] = "strict.bing.com",
  ["duckduckgo.com"] = "safe.duckduckgo.com",
  ["www.duckduckgo.com"] = "safe.duckduckgo.com",
  ["start.duckduckgo.com"] = "safe.duckduckgo.com",
  ["www.youtube.com"] = YOUTUBE_RESTRICTED_HOST,
  ["m.youtube.com"] = YOUTUBE_RESTRICTED_HOST,
  ["www.youtube-nocookie.com"] = YOUTUBE_RESTRICTED_HOST,
  ["youtube.googleapis.com"] = YOUTUBE_RESTRICTED_HOST,
  ["youtubei.googleapis.com"] = YOUTUBE_RESTRICTED_HOST,
}

local family = {}

-- Each entry covers its subdomains.
family.DNS_OVER_HTTPS_DOMAINS = {
  ["adguard-dns.com"] = true,
  ["cloudflare-dns.com"] = true,
  ["dns.adguard.com"] = true,
  ["dns.alidns.com"] = true,
  ["dns.cloudflare.com"] = true,
  ["dns.controld.com"] = true,
  ["dns.google"] = true,
  ["dns.google.com"] = true,
  ["dns.mullvad.net"] = true,
  ["dns.nextdns.io"] = true,
  ["dns.quad9.net"] = true,
  ["dns9.quad9.net"] = true,
  ["dns10.quad9.net"] = true,
  ["dns11.quad9.net"] = true,
  ["doh.cleanbrowsing.org"] = true,
  ["doh.dns.sb"] = true,
  ["doh.opendns.com"] = true,
  ["doh.pub"] = true,
  ["dot.dns.yandex.net"] = true,
  ["freedns.controld.com"] = true,
  ["one.one.one.one"] = true,
}

-- Returns the host that serves `name` with SafeSearch forced, or nil.
function family.find_safe_search_host(name)
  local domain = name:match("^www%.(.+)") or name
  for _, pattern in ipairs(GOOGLE_PATTERNS) do
    if domain:find(pattern) then
      return GOOGLE_SAFE_SEARCH_HOST
    end
  end
  return SAFE_SEARCH_HOSTS[name]
end

return family
