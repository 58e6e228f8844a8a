-- Reads the domain index: a constant database (cdb) that maps a domain to its category or to
-- "allowed". The agent replaces the file atomically, so an update needs no reload. Each resolver
-- thread has its own Lua state, and so its own descriptor.

local ffi = require("ffi")

ffi.cdef([[
  int open(const char *path, int flags, ...);
  int close(int descriptor);
  int cdb_seek(int descriptor, const void *key, unsigned key_length, unsigned *value_length);
  int cdb_bread(int descriptor, void *buffer, int length);
]])

local libcdb = ffi.load("libcdb.so.1")

local INDEX_PATH = "/var/lib/stateside-gateway/domains.cdb"
local VERSION_KEY = "/version"
local O_RDONLY = 0
local MAX_VALUE_LENGTH = 16

local value_length = ffi.new("unsigned[1]")
local value_buffer = ffi.new("char[?]", MAX_VALUE_LENGTH)
local descriptor, version, opened_at

local domain_index = {}

-- Returns the first value stored under `key`, or nil.
function domain_index.find_value(key)
  local status = libcdb.cdb_seek(descriptor, key, #key, value_length)
  if status == 0 then
    return nil
  end
  assert(status > 0 and value_length[0] <= MAX_VALUE_LENGTH, "cdb_seek failed")
  assert(libcdb.cdb_bread(descriptor, value_buffer, value_length[0]) == 0, "cdb_bread failed")
  return ffi.string(value_buffer, value_length[0])
end

local function reopen_index()
  local new_descriptor = ffi.C.open(INDEX_PATH, O_RDONLY)
  if new_descriptor < 0 then
    return
  end
  if descriptor then
    ffi.C.close(descriptor)
  end
  descriptor = new_descriptor
  version = tonumber(domain_index.find_value(VERSION_KEY))
end

-- Returns the version of the newest index, or nil until the agent has written one. The file is
-- reopened at most once per second.
function domain_index.get_version()
  local now = os.time()
  if now ~= opened_at then
    opened_at = now
    reopen_index()
  end
  return version
end

return domain_index
