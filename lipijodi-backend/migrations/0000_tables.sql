CREATE TABLE "events" (
	"install_id" uuid NOT NULL,
	"name" text NOT NULL,
	"props" jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"digest" uuid GENERATED ALWAYS AS (md5(props::text || name)::uuid) STORED NOT NULL,
	CONSTRAINT "events_install_id_at_digest_pk" PRIMARY KEY("install_id","at","digest")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"install_hash" text PRIMARY KEY NOT NULL,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "events_received_at_index" ON "events" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "tombstones_received_at_index" ON "tombstones" USING btree ("received_at");