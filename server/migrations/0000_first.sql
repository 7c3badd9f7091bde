CREATE TYPE "public"."duel_status" AS ENUM('pending', 'accepted', 'done', 'expired');--> statement-breakpoint
CREATE TABLE "classes" (
	"code" text PRIMARY KEY NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "duels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_code" text NOT NULL,
	"from_member_id" uuid NOT NULL,
	"to_member_id" uuid NOT NULL,
	"question_ids" text[] NOT NULL,
	"from_score" smallint,
	"to_score" smallint,
	"status" "duel_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"class_code" text NOT NULL,
	"member_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"avatar_equipped" jsonb NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_class_code_member_id_pk" PRIMARY KEY("class_code","member_id"),
	CONSTRAINT "one_class_per_child" UNIQUE("user_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_from_member" FOREIGN KEY ("class_code","from_member_id") REFERENCES "public"."members"("class_code","member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_to_member" FOREIGN KEY ("class_code","to_member_id") REFERENCES "public"."members"("class_code","member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_class_code_classes_code_fk" FOREIGN KEY ("class_code") REFERENCES "public"."classes"("code") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "duels_by_challenger" ON "duels" USING btree ("class_code","from_member_id");--> statement-breakpoint
CREATE INDEX "duels_by_challenged" ON "duels" USING btree ("class_code","to_member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_duel_per_pair" ON "duels" USING btree ("class_code",least("from_member_id", "to_member_id"),greatest("from_member_id", "to_member_id")) WHERE "duels"."status" in ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");