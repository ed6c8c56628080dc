-- Holds an install's lock until the caller's transaction ends, and says whether it was deleted.
-- Each statement of a volatile function takes a new snapshot, so the check sees a deletion that
-- committed during the wait. A NOT EXISTS in the caller's own statement would not.
CREATE FUNCTION lock_install(hash text, OUT deleted boolean) VOLATILE LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_advisory_xact_lock(('x' || left(hash, 16))::bit(64)::bigint);
	deleted := EXISTS (SELECT FROM tombstones WHERE install_hash = hash);
END
$$;
