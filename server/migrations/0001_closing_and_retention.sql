CREATE TYPE "public"."closing_reason" AS ENUM('unplayable', 'left');--> statement-breakpoint
ALTER TABLE "duels" DROP CONSTRAINT "duels_from_member";
--> statement-breakpoint
ALTER TABLE "duels" DROP CONSTRAINT "duels_to_member";
--> statement-breakpoint
ALTER TABLE "classes" ADD COLUMN "closed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "duels" ADD COLUMN "reason" "closing_reason";--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "active_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "leave_token_hash" text;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_class_code_classes_code_fk" FOREIGN KEY ("class_code") REFERENCES "public"."classes"("code") ON DELETE cascade ON UPDATE no action;