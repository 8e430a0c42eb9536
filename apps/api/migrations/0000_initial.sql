CREATE TYPE "public"."language" AS ENUM('ja', 'en');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('bread', 'deli', 'meal', 'sweets', 'other');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('draft', 'open', 'soldOut', 'closed', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."surplus_reason" AS ENUM('unsold', 'cancelledBooking', 'trimmings', 'other');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('open', 'succeeded', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."refund_status" AS ENUM('due', 'succeeded');--> statement-breakpoint
CREATE TYPE "public"."canceller" AS ENUM('expiry', 'rescuer', 'shop');--> statement-breakpoint
CREATE TYPE "public"."reservation_status" AS ENUM('held', 'paid', 'collected', 'cancelled', 'noShow', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'staff');--> statement-breakpoint
CREATE TYPE "public"."shop_status" AS ENUM('pending', 'active', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."shop_type" AS ENUM('restaurant', 'deli', 'bakery', 'confectioner', 'other');--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"language" "language" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"email_proved_at" timestamp (3) with time zone,
	"language" "language" DEFAULT 'ja' NOT NULL,
	"notify_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"reservation_id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"code" text NOT NULL,
	"nonce" text,
	"clerk_id" uuid
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"alerts_on" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_shop_id_pk" PRIMARY KEY("user_id","shop_id")
);
--> statement-breakpoint
CREATE TABLE "impact_ledger" (
	"reservation_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"grams" integer NOT NULL,
	"factor" double precision NOT NULL,
	"co2e_grams" integer NOT NULL,
	"saved_yen" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" "category" NOT NULL,
	"description" text NOT NULL,
	"allergens" text NOT NULL,
	"photo_url" text,
	"original_price_yen" integer NOT NULL,
	"rescue_price_yen" integer NOT NULL,
	"quantity_total" integer NOT NULL,
	"quantity_left" integer NOT NULL,
	"pickup_start" timestamp (3) with time zone NOT NULL,
	"pickup_end" timestamp (3) with time zone NOT NULL,
	"status" "listing_status" NOT NULL,
	"weight_grams" integer,
	"reason" "surplus_reason",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_price" CHECK ("listings"."rescue_price_yen" between 1 and "listings"."original_price_yen" - 1),
	CONSTRAINT "listings_stock" CHECK ("listings"."quantity_left" between 0 and "listings"."quantity_total"),
	CONSTRAINT "listings_window" CHECK ("listings"."pickup_end" > "listings"."pickup_start" and "listings"."pickup_end" - "listings"."pickup_start" <= interval '12 hours')
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"shop_id" uuid,
	"listing_id" uuid,
	"reservation_id" uuid,
	"badge" text,
	"is_pushed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reservation_id" uuid NOT NULL,
	"amount_yen" integer NOT NULL,
	"idempotency_key" text,
	"method_hash" text NOT NULL,
	"decline_message" text,
	"provider_ref" text,
	"status" "payment_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_providerRef_unique" UNIQUE("provider_ref")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"status" "refund_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid,
	"large" "bytea" NOT NULL,
	"small" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pickup_reminders" (
	"reservation_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservation_moves" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reservation_moves_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reservation_id" uuid NOT NULL,
	"from" "reservation_status" NOT NULL,
	"to" "reservation_status" NOT NULL,
	"actor_id" uuid,
	"reason" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"user_id" uuid,
	"idempotency_key" text,
	"item" jsonb NOT NULL,
	"quantity" smallint NOT NULL,
	"amount_yen" integer NOT NULL,
	"pickup_at" timestamp (3) with time zone NOT NULL,
	"pickup_day" date NOT NULL,
	"status" "reservation_status" NOT NULL,
	"hold_expires_at" timestamp (3) with time zone NOT NULL,
	"code" text,
	"secret" text,
	"payment_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"collected_at" timestamp (3) with time zone,
	"reviewed_at" timestamp (3) with time zone,
	"cancelled_by" "canceller",
	"cancel_reason" text,
	CONSTRAINT "reservations_amount" CHECK ("reservations"."quantity" between 1 and 5 and "reservations"."amount_yen" > 0),
	CONSTRAINT "reservations_code_once_paid" CHECK (("reservations"."code" is not null) = ("reservations"."paid_at" is not null)),
	CONSTRAINT "reservations_paid_first" CHECK ("reservations"."status" in ('held', 'cancelled') or "reservations"."paid_at" is not null),
	CONSTRAINT "reservations_collected_at" CHECK (("reservations"."status" = 'collected') = ("reservations"."collected_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "badge_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "badge_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shop_id" uuid NOT NULL,
	"badge" text NOT NULL,
	"earned" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_months" (
	"shop_id" uuid NOT NULL,
	"month" text NOT NULL,
	"review_count" integer NOT NULL,
	"star_sum" integer NOT NULL,
	CONSTRAINT "review_months_shop_id_month_pk" PRIMARY KEY("shop_id","month")
);
--> statement-breakpoint
CREATE TABLE "review_reminders" (
	"reservation_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_tallies" (
	"shop_id" uuid PRIMARY KEY NOT NULL,
	"tally" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reservation_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"user_id" uuid,
	"item_name" text NOT NULL,
	"stars" smallint NOT NULL,
	"tags" text[] NOT NULL,
	"comment" text,
	"reported_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_reservationId_unique" UNIQUE("reservation_id"),
	CONSTRAINT "reviews_stars" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"renewed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shop_members" (
	"shop_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	CONSTRAINT "shop_members_shop_id_user_id_pk" PRIMARY KEY("shop_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" "shop_type" NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"seller_name" text DEFAULT '' NOT NULL,
	"representative" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photo_urls" text[] DEFAULT '{}' NOT NULL,
	"rating_tenths" smallint DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"badges" text[] DEFAULT '{}' NOT NULL,
	"status" "shop_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	CONSTRAINT "installation_one_row" CHECK ("installation"."is_only_row")
);
--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_clerk_id_users_id_fk" FOREIGN KEY ("clerk_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_ledger" ADD CONSTRAINT "impact_ledger_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_ledger" ADD CONSTRAINT "impact_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_reminders" ADD CONSTRAINT "pickup_reminders_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservation_moves" ADD CONSTRAINT "reservation_moves_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservation_moves" ADD CONSTRAINT "reservation_moves_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badge_changes" ADD CONSTRAINT "badge_changes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_months" ADD CONSTRAINT "review_months_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reminders" ADD CONSTRAINT "review_reminders_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_tallies" ADD CONSTRAINT "review_tallies_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_members" ADD CONSTRAINT "shop_members_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_members" ADD CONSTRAINT "shop_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_links_email_index" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "handovers_shop_id_code_index" ON "handovers" USING btree ("shop_id","code");--> statement-breakpoint
CREATE INDEX "handovers_clerk_id_index" ON "handovers" USING btree ("clerk_id");--> statement-breakpoint
CREATE INDEX "favourites_shop_id_index" ON "favourites" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "impact_ledger_user_id_index" ON "impact_ledger" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "allowances_resets_at_index" ON "allowances" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "listings_shop_id_pickup_start_index" ON "listings" USING btree ("shop_id","pickup_start");--> statement-breakpoint
CREATE INDEX "listings_on_sale_by_end" ON "listings" USING btree ("pickup_end") WHERE "listings"."status" in ('open', 'soldOut');--> statement-breakpoint
CREATE INDEX "listings_on_sale_by_shop" ON "listings" USING btree ("shop_id") WHERE "listings"."status" in ('open', 'soldOut');--> statement-breakpoint
CREATE INDEX "messages_user_id_created_at_index" ON "messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "messages_created_at_index" ON "messages" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "payments_reservation_id_index" ON "payments" USING btree ("reservation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open" ON "payments" USING btree ("reservation_id") WHERE "payments"."status" = 'open';--> statement-breakpoint
CREATE INDEX "refunds_due" ON "refunds" USING btree ("queued_at") WHERE "refunds"."status" = 'due';--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "pickup_reminders_due_at_index" ON "pickup_reminders" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "reservation_moves_reservation_id_index" ON "reservation_moves" USING btree ("reservation_id");--> statement-breakpoint
CREATE INDEX "reservation_moves_actor_id_index" ON "reservation_moves" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_by_key" ON "reservations" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_code_per_day" ON "reservations" USING btree ("shop_id","pickup_day","code") WHERE "reservations"."paid_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_code_in_use" ON "reservations" USING btree ("shop_id","code") WHERE "reservations"."status" = 'paid';--> statement-breakpoint
CREATE INDEX "reservations_by_listing" ON "reservations" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "reservations_holds_by_deadline" ON "reservations" USING btree ("hold_expires_at") WHERE "reservations"."status" = 'held';--> statement-breakpoint
CREATE INDEX "reservations_open_by_user" ON "reservations" USING btree ("user_id") WHERE "reservations"."status" in ('held', 'paid');--> statement-breakpoint
CREATE INDEX "reservations_history" ON "reservations" USING btree ("user_id","pickup_at","id") WHERE "reservations"."paid_at" is not null;--> statement-breakpoint
CREATE INDEX "badge_changes_shop_id_badge_id_index" ON "badge_changes" USING btree ("shop_id","badge","id");--> statement-breakpoint
CREATE INDEX "review_reminders_due_at_index" ON "review_reminders" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "reviews_by_shop" ON "reviews" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_by_user" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_tagged_highquality" ON "reviews" USING btree ("shop_id","created_at","id") WHERE 'highQuality' = any("reviews"."tags");--> statement-breakpoint
CREATE INDEX "reviews_tagged_goodportion" ON "reviews" USING btree ("shop_id","created_at","id") WHERE 'goodPortion' = any("reviews"."tags");--> statement-breakpoint
CREATE INDEX "reviews_tagged_kindservice" ON "reviews" USING btree ("shop_id","created_at","id") WHERE 'kindService' = any("reviews"."tags");--> statement-breakpoint
CREATE INDEX "reviews_tagged_smoothpickup" ON "reviews" USING btree ("shop_id","created_at","id") WHERE 'smoothPickup' = any("reviews"."tags");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_renewed_at_index" ON "sessions" USING btree ("renewed_at");--> statement-breakpoint
CREATE INDEX "shop_members_user_id_index" ON "shop_members" USING btree ("user_id");