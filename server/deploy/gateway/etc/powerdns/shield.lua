-- The web shield: PowerDNS Recursor hooks that filter by the address that a query was sent to.
-- A hook returns true when it has written the answer. Names are lowercase, without a final dot.

-- The recursor gives every hook argument a new metatable, so compiled traces are slower than the
-- interpreter.
jit.off()

local ffi = require("ffi")
local domain_index = dofile("/etc/powerdns/domain_index.lua")
local family = dofile("/etc/powerdns/family.lua")

ffi.cdef([[
  typedef struct pdns_ffi_param pdns_ffi_param_t;
  void pdns_ffi_param_get_local_raw(pdns_ffi_param_t *query, const uint8_t **address, size_t *size);
  void pdns_ffi_param_set_tag(pdns_ffi_param_t *query, unsigned int tag);
]])

-- A mode is the last byte of its listening address; Standard is 2.
local UNFILTERED, FAMILY = 1, 3
-- A query's tag is index version * TAGS_PER_VERSION + mode, with version 0 for no index.
local TAGS_PER_VERSION = 4

-- A name that is blocked in several categories is reported under the first.
local STANDARD_CATEGORIES = { "phishing", "trackers", "ads" }
local FAMILY_CATEGORIES = { "phishing", "adult", "trackers", "ads" }

local PROBE_NAME = "probe.stateside.invalid"
-- NXDOMAIN for this name tells Firefox not to enable DNS over HTTPS by default.
local CANARY_NAME = "use-application-dns.net"
-- At expiry a phone asks again, and sees a change of mode or list.
local LOCAL_ANSWER_TTL_S = 60

local local_address = ffi.new("const uint8_t *[1]")
local local_address_size = ffi.new("size_t[1]")

local function get_parent_domain(domain)
  local dot_index = domain:find(".", 1, true)
  return dot_index and domain:sub(dot_index + 1)
end

-- Returns "allowed", the category that blocks `name` in `mode`, or nil. Within a category, an
-- operator's override decides, else the most specific list entry or exception.
local function find_verdict(name, mode)
  local is_blocked_by = {}
  local domain = name
  while domain do
    for _, rule in ipairs(domain_index.find_rules(domain)) do
      if rule == "allowed" then
        return "allowed"
      end
      local kind, category = rule:match("^(%l+):(%l+)$")
      if kind == "override" or is_blocked_by[category] == nil then
        is_blocked_by[category] = kind ~= "exception"
      end
    end
    domain = get_parent_domain(domain)
  end

  for _, category in ipairs(mode == FAMILY and FAMILY_CATEGORIES or STANDARD_CATEGORIES) do
    if is_blocked_by[category] then
      return category
    end
  end
  return nil
end

local function is_dns_over_https_host(name)
  local domain = name
  while domain and not family.DNS_OVER_HTTPS_DOMAINS[domain] do
    domain = get_parent_domain(domain)
  end
  return domain ~= nil
end

local function answer_error(query, response_code)
  query:setRecords({})
  query.rcode = response_code
  return true
end

local function answer_record(query, record_type, content)
  query:setRecords({})
  query:addAnswer(record_type, content, LOCAL_ANSWER_TTL_S)
  query.rcode = pdns.NOERROR
  return true
end

-- The tunnel engine on the phone counts these markers.
local function answer_blocked(query, category)
  return answer_record(query, pdns.CNAME, category .. ".blocked.invalid.")
end

local function apply_family_rules(query, name)
  if is_dns_over_https_host(name) then
    return answer_error(query, pdns.NXDOMAIN)
  end
  local safe_search_host = family.find_safe_search_host(name)
  if safe_search_host then
    query.followupFunction = "followCNAMERecords"
    return answer_record(query, pdns.CNAME, safe_search_host)
  end
  return false
end

local function filter_question(query)
  local tag = query.tag
  local mode = tag % TAGS_PER_VERSION
  local has_index = tag >= TAGS_PER_VERSION
  if mode ~= UNFILTERED and not has_index then
    return answer_error(query, pdns.SERVFAIL)
  end

  local name = query.qname:toStringNoDot():lower()
  if name == PROBE_NAME and query.qtype == pdns.A then
    return answer_record(query, pdns.A, query.localaddr:toString())
  end
  if name:find("%.invalid$") then
    return answer_error(query, pdns.NXDOMAIN)
  end
  if mode == UNFILTERED then
    return false
  end
  if name == CANARY_NAME then
    return answer_error(query, pdns.NXDOMAIN)
  end

  local verdict = find_verdict(name, mode)
  if verdict and verdict ~= "allowed" then
    return answer_blocked(query, verdict)
  end
  return mode == FAMILY and apply_family_rules(query, name)
end

-- Returns the verdict of the first CNAME target that has one, or nil.
local function find_alias_verdict(records, mode)
  for _, record in ipairs(records) do
    if record.type == pdns.CNAME then
      local verdict = find_verdict(record:getContent():sub(1, -2):lower(), mode)
      if verdict then
        return verdict
      end
    end
  end
  return nil
end

-- Blocks a name that is an alias of a listed one. This also runs for answers from the record cache.
local function filter_answer(query)
  local mode = query.tag % TAGS_PER_VERSION
  if mode == UNFILTERED then
    return false
  end
  local verdict = find_alias_verdict(query:getRecords(), mode)
  if not verdict or verdict == "allowed" then
    return false
  end
  if find_verdict(query.qname:toStringNoDot():lower(), mode) == "allowed" then
    return false
  end
  return answer_blocked(query, verdict)
end

-- The packet cache is keyed by tag. So modes never share an answer, and a new index takes effect
-- for cached names at once.
local function tag_query(query)
  ffi.C.pdns_ffi_param_get_local_raw(query, local_address, local_address_size)
  local mode = local_address[0][3]
  local version = domain_index.get_version() or 0
  ffi.C.pdns_ffi_param_set_tag(query, version * TAGS_PER_VERSION + mode)
end

-- The recursor logs an uncaught error with the query name and the client. So each hook catches
-- its errors and logs only their source position.
local function log_error_position(error_value)
  local position = tostring(error_value):match("^[^:]*:%d+") or "an unknown position"
  pdnslog("shield script failed at " .. position, pdns.loglevels.Error)
end

local function run_filter(filter, query)
  local succeeded, result = pcall(filter, query)
  if succeeded then
    return result
  end
  log_error_position(result)
  return answer_error(query, pdns.SERVFAIL)
end

-- After an error the tag stays 0, which filter_question answers with SERVFAIL.
function gettag_ffi(query)
  local succeeded, error_value = pcall(tag_query, query)
  if not succeeded then
    log_error_position(error_value)
  end
end

function preresolve(query)
  return run_filter(filter_question, query)
end

function postresolve(query)
  return run_filter(filter_answer, query)
end
