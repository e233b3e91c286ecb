-- Up Migration

-- A shared device is found through withdrawals, which keep their own copy of its id.
DROP INDEX devices_device;
