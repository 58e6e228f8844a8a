-- Reads the domain index: a constant database (cdb) that maps a domain to its rules. The agent
-- replaces the file atomically, so an update needs no reload. Each resolver thread has its own Lua
-- state and its own mapping of the file; the mappings share their memory.

local ffi = require("ffi")

-- The public ABI of libcdb.so.1, from tinycdb.
ffi.cdef([[
  struct cdb {
    int descriptor;
    unsigned file_size, data_end;
    const char *memory;
    unsigned value_offset, value_length, key_offset, key_length;
  };
  struct cdb_find {
    struct cdb *database;
    unsigned hash;
    const char *slot, *table_start, *table_end;
    unsigned remaining_size;
    const void *key;
    unsigned key_length;
  };
  int cdb_init(struct cdb *database, int descriptor);
  void cdb_free(struct cdb *database);
  int cdb_findinit(struct cdb_find *cursor, struct cdb *database, const void *key, unsigned length);
  int cdb_findnext(struct cdb_find *cursor);

  int open(const char *path, int flags, ...);
  int close(int descriptor);
]])

local libcdb = ffi.load("libcdb.so.1")

local INDEX_PATH = "/var/lib/stateside-gateway/domains.cdb"
local VERSION_KEY = "/version"
local O_RDONLY = 0

local cursor = ffi.new("struct cdb_find")
local database, version, checked_at

local function read_values(source, key)
  local values = {}
  assert(libcdb.cdb_findinit(cursor, source, key, #key) >= 0, "cdb_findinit failed")
  local status = libcdb.cdb_findnext(cursor)
  while status > 0 do
    values[#values + 1] = ffi.string(source.memory + source.value_offset, source.value_length)
    status = libcdb.cdb_findnext(cursor)
  end
  assert(status == 0, "cdb_findnext failed")
  return values
end

-- Returns nil if the file is missing or is no database. The mapping outlives the descriptor.
local function map_index_file()
  local descriptor = ffi.C.open(INDEX_PATH, O_RDONLY)
  if descriptor < 0 then
    return nil
  end
  local mapping = ffi.new("struct cdb")
  local status = libcdb.cdb_init(mapping, descriptor)
  ffi.C.close(descriptor)
  return status == 0 and mapping or nil
end

local function switch_to_newest_index()
  local newest = map_index_file()
  if not newest then
    return
  end
  local newest_version = tonumber(read_values(newest, VERSION_KEY)[1])
  if not newest_version or newest_version == version then
    libcdb.cdb_free(newest)
    return
  end
  if database then
    libcdb.cdb_free(database)
  end
  database, version = newest, newest_version
end

local domain_index = {}

-- Returns the index's version, or nil until the agent has written one. The file is checked for a
-- new version at most once per second.
function domain_index.get_version()
  local now = os.time()
  if now ~= checked_at then
    checked_at = now
    switch_to_newest_index()
  end
  return version
end

-- Returns the rules for exactly `domain`. Each is "allowed", or "<kind>:<category>" where kind is
-- list, exception or override.
function domain_index.find_rules(domain)
  return read_values(database, domain)
end

return domain_index
