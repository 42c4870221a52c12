CREATE TABLE "adjustments" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"team_id" text COLLATE "C" NOT NULL,
	"points" smallint NOT NULL,
	"date" date,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "leagues" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"time_zone" text,
	"aliases" jsonb NOT NULL,
	"logo_url" text,
	"tie_break" text NOT NULL,
	"credit" text
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"league_id" text COLLATE "C" NOT NULL,
	"label" text NOT NULL,
	"start_date" date,
	"end_date" date,
	"current" boolean,
	"points_for_win" smallint NOT NULL,
	"zones" jsonb NOT NULL,
	CONSTRAINT "seasons_leagueId_label_unique" UNIQUE("league_id","label")
);
--> statement-breakpoint
CREATE TABLE "highlights" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"match_id" text COLLATE "C",
	"title" text NOT NULL,
	"home_team" text NOT NULL,
	"away_team" text NOT NULL,
	"score" text,
	"thumbnail_url" text NOT NULL,
	"video_url" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lineup_entries" (
	"match_id" text COLLATE "C" NOT NULL,
	"ordinal" smallint NOT NULL,
	"team_id" text COLLATE "C" NOT NULL,
	"player_id" text COLLATE "C",
	"player_name" text NOT NULL,
	"shirt" smallint,
	"position" text,
	"starter" boolean NOT NULL,
	CONSTRAINT "lineup_entries_match_id_ordinal_pk" PRIMARY KEY("match_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "match_events" (
	"match_id" text COLLATE "C" NOT NULL,
	"ordinal" smallint NOT NULL,
	"minute" smallint NOT NULL,
	"extra" smallint,
	"type" text NOT NULL,
	"team_id" text COLLATE "C" NOT NULL,
	"player_id" text COLLATE "C",
	"player_name" text NOT NULL,
	"related_player_id" text COLLATE "C",
	"related_player_name" text,
	CONSTRAINT "match_events_match_id_ordinal_pk" PRIMARY KEY("match_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"stage" text,
	"matchday" smallint NOT NULL,
	"home_team_id" text COLLATE "C" NOT NULL,
	"away_team_id" text COLLATE "C" NOT NULL,
	"date" date,
	"kickoff" timestamp (3) with time zone,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"home_score" smallint,
	"away_score" smallint,
	"ht_home" smallint,
	"ht_away" smallint,
	"awarded" boolean NOT NULL,
	"note" text,
	"stats" jsonb
);
--> statement-breakpoint
CREATE TABLE "given_player_stats" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"player_id" text COLLATE "C" NOT NULL,
	"team_id" text COLLATE "C",
	"appearances" smallint,
	"goals" smallint,
	"assists" smallint,
	"minutes" smallint,
	"yellow" smallint,
	"red" smallint
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"editor_id" text COLLATE "C",
	"name" text NOT NULL,
	"aliases" jsonb NOT NULL,
	"nationality" text,
	"birth_date" date,
	"position" text,
	"shirt" smallint,
	"team_id" text COLLATE "C",
	"photo_url" text,
	CONSTRAINT "players_editorId_unique" UNIQUE("editor_id")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"version" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "publications_version_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "merged_teams" (
	"former_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"team_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"short_name" text NOT NULL,
	"aliases" jsonb NOT NULL,
	"crest_url" text,
	"color" text
);
--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "highlights" ADD CONSTRAINT "highlights_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_entries" ADD CONSTRAINT "lineup_entries_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_entries" ADD CONSTRAINT "lineup_entries_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lineup_entries" ADD CONSTRAINT "lineup_entries_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_events" ADD CONSTRAINT "match_events_related_player_id_players_id_fk" FOREIGN KEY ("related_player_id") REFERENCES "public"."players"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_home_team_id_teams_id_fk" FOREIGN KEY ("home_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_away_team_id_teams_id_fk" FOREIGN KEY ("away_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "given_player_stats" ADD CONSTRAINT "given_player_stats_season_id_seasons_id_fk" FOREIGN KEY ("season_id") REFERENCES "public"."seasons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "given_player_stats" ADD CONSTRAINT "given_player_stats_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "given_player_stats" ADD CONSTRAINT "given_player_stats_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_teams" ADD CONSTRAINT "merged_teams_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "adjustments_season_id_index" ON "adjustments" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "highlights_published_at_id_index" ON "highlights" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "highlights_match_id_index" ON "highlights" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "matches_season_id_index" ON "matches" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "matches_home_team_id_away_team_id_index" ON "matches" USING btree ("home_team_id","away_team_id");--> statement-breakpoint
CREATE INDEX "matches_home_team_id_sort_at_index" ON "matches" USING btree ("home_team_id","sort_at");--> statement-breakpoint
CREATE INDEX "matches_away_team_id_sort_at_index" ON "matches" USING btree ("away_team_id","sort_at");--> statement-breakpoint
CREATE INDEX "matches_status_sort_at_index" ON "matches" USING btree ("status","sort_at");--> statement-breakpoint
CREATE INDEX "given_player_stats_season_id_index" ON "given_player_stats" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "players_team_id_index" ON "players" USING btree ("team_id");