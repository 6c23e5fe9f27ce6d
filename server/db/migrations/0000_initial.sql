CREATE TABLE "one_time_codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_time_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text NOT NULL,
	"username" text NOT NULL,
	"display_name" text NOT NULL,
	"country" text NOT NULL,
	"translation" text DEFAULT 'KJV' NOT NULL,
	"companion_consent" boolean DEFAULT false NOT NULL,
	"consented_provider_name" text,
	"phone" text,
	"phone_confirmed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "annotation_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"change_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "annotation_edits" (
	"user_id" uuid NOT NULL,
	"annotation_id" uuid NOT NULL,
	"edit_id" uuid NOT NULL,
	CONSTRAINT "annotation_edits_user_id_annotation_id_edit_id_pk" PRIMARY KEY("user_id","annotation_id","edit_id")
);
--> statement-breakpoint
CREATE TABLE "annotations" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"book" text NOT NULL,
	"chapter" smallint NOT NULL,
	"verse" smallint NOT NULL,
	"id" uuid NOT NULL,
	"colour" text,
	"text" text,
	"edit_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"change_number" bigint NOT NULL,
	CONSTRAINT "annotations_user_id_kind_book_chapter_verse_pk" PRIMARY KEY("user_id","kind","book","chapter","verse")
);
--> statement-breakpoint
CREATE TABLE "editor_sessions" (
	"sid" text PRIMARY KEY NOT NULL,
	"sess" json NOT NULL,
	"expire" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "editors_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "pending_imports" (
	"editor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"upload" json NOT NULL,
	CONSTRAINT "pending_imports_editor_id_kind_pk" PRIMARY KEY("editor_id","kind")
);
--> statement-breakpoint
CREATE TABLE "circle_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "circle_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circle_contacts" (
	"user_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"shared_phone" text,
	"is_hidden_from_panel" boolean DEFAULT false NOT NULL,
	CONSTRAINT "circle_contacts_user_id_contact_id_pk" PRIMARY KEY("user_id","contact_id")
);
--> statement-breakpoint
CREATE TABLE "circle_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"responded_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "circle_sent_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"username" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic_type" text NOT NULL,
	"topic_ref" text,
	"dimension" text NOT NULL,
	"title" text,
	"preview" text DEFAULT '' NOT NULL,
	"crisis_flag" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companion_daily_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"reply_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reply_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"citations" json NOT NULL,
	"reason" text NOT NULL,
	"reported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversation_turns" (
	"conversation_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "conversation_turns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"text" text NOT NULL,
	"has_consent" boolean NOT NULL,
	"crisis" boolean DEFAULT false NOT NULL,
	"crisis_kind" text,
	"is_verdict_pending" boolean DEFAULT false NOT NULL,
	"reply_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"reply" json,
	"failure" text,
	"is_reported" boolean DEFAULT false NOT NULL,
	"locked_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "conversation_turns_conversation_id_id_pk" PRIMARY KEY("conversation_id","id")
);
--> statement-breakpoint
CREATE TABLE "content_ledger" (
	"kind" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "content_ledger_kind_key_pk" PRIMARY KEY("kind","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"pace" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"status_changed_at" timestamp with time zone,
	"pace_changed_at" timestamp with time zone,
	"completions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"undone_at_by_lesson_id" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"user_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"day_index" smallint NOT NULL,
	"lesson_title" text NOT NULL,
	"question" text NOT NULL,
	"practice" text NOT NULL,
	"answer" text NOT NULL,
	"practice_outcome" text,
	"written_at" timestamp with time zone NOT NULL,
	"recent_edit_ids" uuid[] NOT NULL,
	"change_number" bigint NOT NULL,
	CONSTRAINT "journal_entries_enrollment_id_lesson_id_pk" PRIMARY KEY("enrollment_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plan_id" uuid NOT NULL,
	"day_index" smallint NOT NULL,
	"title" text NOT NULL,
	"body_markdown" text NOT NULL,
	"passages" text[] NOT NULL,
	"question" text NOT NULL,
	"practice" text NOT NULL,
	"prayer" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"removed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text,
	"title" text NOT NULL,
	"subtitle" text NOT NULL,
	"season" text NOT NULL,
	"dimension" text NOT NULL,
	"days" smallint NOT NULL,
	"description" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "plans_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "providers_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"country" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"phone" text NOT NULL,
	"hours" text,
	"url" text,
	"verified_at" date NOT NULL,
	"sources" text[] NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chapters" (
	"translation_id" text NOT NULL,
	"book" text NOT NULL,
	"chapter" smallint NOT NULL,
	"verses" json NOT NULL,
	CONSTRAINT "chapters_translation_id_book_chapter_pk" PRIMARY KEY("translation_id","book","chapter")
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_order" integer GENERATED ALWAYS AS IDENTITY (sequence name "translations_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"copyright" text NOT NULL,
	"revision" text NOT NULL,
	"books" json NOT NULL,
	"moved_verses" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "game_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"category" text NOT NULL,
	"answers" jsonb NOT NULL,
	"correct" integer NOT NULL,
	"xp_earned" integer NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"played_date" date NOT NULL,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trivia_latest_answers" (
	"user_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"is_correct" boolean NOT NULL,
	"answered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "trivia_latest_answers_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "trivia_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"statement" text NOT NULL,
	"is_true" boolean NOT NULL,
	"is_reversed" boolean DEFAULT false NOT NULL,
	"reversed_id" uuid,
	"reference" text NOT NULL,
	"explanation" text NOT NULL,
	"difficulty" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"retired_at" timestamp with time zone,
	CONSTRAINT "trivia_questions_reversed_id_unique" UNIQUE("reversed_id")
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annotation_counters" ADD CONSTRAINT "annotation_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annotation_edits" ADD CONSTRAINT "annotation_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annotations" ADD CONSTRAINT "annotations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_imports" ADD CONSTRAINT "pending_imports_editor_id_editors_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."editors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_alerts" ADD CONSTRAINT "circle_alerts_link_id_circle_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."circle_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_alerts" ADD CONSTRAINT "circle_alerts_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_alerts" ADD CONSTRAINT "circle_alerts_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_blocks" ADD CONSTRAINT "circle_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_blocks" ADD CONSTRAINT "circle_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_contacts" ADD CONSTRAINT "circle_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_contacts" ADD CONSTRAINT "circle_contacts_contact_id_users_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_contacts" ADD CONSTRAINT "circle_contacts_link_id_circle_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."circle_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_links" ADD CONSTRAINT "circle_links_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_links" ADD CONSTRAINT "circle_links_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_sent_requests" ADD CONSTRAINT "circle_sent_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companion_daily_usage" ADD CONSTRAINT "companion_daily_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_reports" ADD CONSTRAINT "reply_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_turns" ADD CONSTRAINT "conversation_turns_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_turns" ADD CONSTRAINT "conversation_turns_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapters" ADD CONSTRAINT "chapters_translation_id_translations_id_fk" FOREIGN KEY ("translation_id") REFERENCES "public"."translations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_sessions" ADD CONSTRAINT "game_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trivia_latest_answers" ADD CONSTRAINT "trivia_latest_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trivia_latest_answers" ADD CONSTRAINT "trivia_latest_answers_question_id_trivia_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."trivia_questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_confirmed_phone_unique" ON "users" USING btree ("phone") WHERE phone_confirmed;--> statement-breakpoint
CREATE UNIQUE INDEX "annotations_changes_index" ON "annotations" USING btree ("user_id","kind","change_number");--> statement-breakpoint
CREATE INDEX "editor_sessions_expire_index" ON "editor_sessions" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "circle_alerts_link_index" ON "circle_alerts" USING btree ("link_id","from_user_id","created_at");--> statement-breakpoint
CREATE INDEX "circle_alerts_sender_index" ON "circle_alerts" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "circle_alerts_recipient_index" ON "circle_alerts" USING btree ("to_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "circle_blocks_unique" ON "circle_blocks" USING btree ("user_id","blocked_id");--> statement-breakpoint
CREATE INDEX "circle_blocks_blocked_index" ON "circle_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "circle_contacts_contact_index" ON "circle_contacts" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "circle_contacts_link_index" ON "circle_contacts" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "circle_links_requester_index" ON "circle_links" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "circle_links_addressee_index" ON "circle_links" USING btree ("addressee_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "circle_links_open_pair_unique" ON "circle_links" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id)) WHERE status in ('pending', 'accepted');--> statement-breakpoint
CREATE UNIQUE INDEX "circle_sent_requests_unique" ON "circle_sent_requests" USING btree ("user_id","username");--> statement-breakpoint
CREATE INDEX "circle_sent_requests_username_index" ON "circle_sent_requests" USING btree ("username");--> statement-breakpoint
CREATE INDEX "conversations_user_index" ON "conversations" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "reply_reports_user_index" ON "reply_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conversation_turns_order_index" ON "conversation_turns" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE INDEX "conversation_turns_user_index" ON "conversation_turns" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rate_limits_expire_index" ON "rate_limits" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "enrollments_user_index" ON "enrollments" USING btree ("user_id","plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "journal_entries_changes_index" ON "journal_entries" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "lessons_plan_index" ON "lessons" USING btree ("plan_id","day_index");--> statement-breakpoint
CREATE INDEX "providers_country_index" ON "providers" USING btree ("country","position");--> statement-breakpoint
CREATE INDEX "game_sessions_user_index" ON "game_sessions" USING btree ("user_id","received_at");--> statement-breakpoint
CREATE INDEX "trivia_questions_category_index" ON "trivia_questions" USING btree ("category","id") WHERE retired_at is null;