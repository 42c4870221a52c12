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
CREATE TABLE "highlight_cards" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"record" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "league_cards" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"folded_name" text COLLATE "C" NOT NULL,
	"country" text COLLATE "C" NOT NULL,
	"latest_season_ends_at" timestamp (3) with time zone,
	"in_season_record" json NOT NULL,
	"off_season_record" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "player_cards" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"team_id" text COLLATE "C",
	"squad_key" text COLLATE "C" NOT NULL,
	"record" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "player_seasons" (
	"season_id" text COLLATE "C" NOT NULL,
	"ordinal" integer NOT NULL,
	"player_id" text COLLATE "C" NOT NULL,
	"team_id" text COLLATE "C",
	"prominence" double precision NOT NULL,
	"figures" json NOT NULL,
	CONSTRAINT "player_seasons_season_id_ordinal_pk" PRIMARY KEY("season_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "regular_phases" (
	"season_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"phase" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "season_leaders" (
	"season_id" text COLLATE "C" NOT NULL,
	"figure" text COLLATE "C" NOT NULL,
	"ordinal" integer NOT NULL,
	"rank" integer NOT NULL,
	"total" integer NOT NULL,
	"player_id" text COLLATE "C" NOT NULL,
	"team_id" text COLLATE "C",
	CONSTRAINT "season_leaders_season_id_figure_ordinal_pk" PRIMARY KEY("season_id","figure","ordinal")
);
--> statement-breakpoint
CREATE TABLE "season_summaries" (
	"season_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"league_id" text COLLATE "C" NOT NULL,
	"label" text COLLATE "C" NOT NULL,
	"closing_year" integer NOT NULL,
	"start_date" date,
	"end_date" date,
	"recency" integer,
	"current" boolean,
	"ends_at" timestamp (3) with time zone,
	"ref" json NOT NULL,
	"detail" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "season_tables" (
	"season_id" text COLLATE "C" NOT NULL,
	"view" text COLLATE "C" NOT NULL,
	"standings" json NOT NULL,
	CONSTRAINT "season_tables_season_id_view_pk" PRIMARY KEY("season_id","view")
);
--> statement-breakpoint
CREATE TABLE "team_agenda" (
	"team_id" text COLLATE "C" NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"match_id" text COLLATE "C" NOT NULL,
	"part" integer NOT NULL,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"lapses_at" timestamp (3) with time zone,
	CONSTRAINT "team_agenda_team_id_part_sort_at_match_id_pk" PRIMARY KEY("team_id","part","sort_at","match_id")
);
--> statement-breakpoint
CREATE TABLE "team_cards" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"prominence" double precision NOT NULL,
	"ref" json NOT NULL,
	"record" json NOT NULL,
	"seasons" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_seasons" (
	"team_id" text COLLATE "C" NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"played" integer NOT NULL,
	"match_count" integer NOT NULL,
	"prominence" double precision NOT NULL,
	"stats" json NOT NULL,
	CONSTRAINT "team_seasons_team_id_season_id_pk" PRIMARY KEY("team_id","season_id")
);
--> statement-breakpoint
CREATE TABLE "club_ratings" (
	"team_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"pool_id" text COLLATE "C" NOT NULL,
	"group_id" text COLLATE "C" NOT NULL,
	"rating" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "league_ratings" (
	"league_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"pool_id" text COLLATE "C" NOT NULL,
	"rating" json NOT NULL,
	"matches" integer NOT NULL,
	"favourite_won" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rating_pools" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"season_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "highlights" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"match_id" text COLLATE "C",
	"title" text NOT NULL,
	"home_team" text NOT NULL,
	"away_team" text NOT NULL,
	"score" text,
	"score_inferred" boolean DEFAULT false NOT NULL,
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
	"matchday_inferred" boolean DEFAULT false NOT NULL,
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
CREATE TABLE "player_names" (
	"name" text COLLATE "C" NOT NULL,
	"player_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "player_names_name_player_id_pk" PRIMARY KEY("name","player_id")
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
CREATE TABLE "player_terms" (
	"id" text COLLATE "C" NOT NULL,
	"term" text COLLATE "C" NOT NULL,
	"whole_name" boolean NOT NULL,
	"words" text COLLATE "C",
	"prominence" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_terms" (
	"id" text COLLATE "C" NOT NULL,
	"term" text COLLATE "C" NOT NULL,
	"whole_name" boolean NOT NULL,
	"words" text COLLATE "C",
	"prominence" double precision NOT NULL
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
ALTER TABLE "club_ratings" ADD CONSTRAINT "club_ratings_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_ratings" ADD CONSTRAINT "club_ratings_pool_id_rating_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."rating_pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_ratings" ADD CONSTRAINT "league_ratings_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_ratings" ADD CONSTRAINT "league_ratings_pool_id_rating_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."rating_pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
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
ALTER TABLE "player_names" ADD CONSTRAINT "player_names_player_id_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "players" ADD CONSTRAINT "players_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_teams" ADD CONSTRAINT "merged_teams_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "adjustments_season_id_index" ON "adjustments" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "highlight_cards_published_at_id_index" ON "highlight_cards" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "player_cards_team_id_index" ON "player_cards" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "player_seasons_player_id_index" ON "player_seasons" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "season_summaries_league_id_index" ON "season_summaries" USING btree ("league_id");--> statement-breakpoint
CREATE INDEX "team_agenda_season_id_index" ON "team_agenda" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "team_cards_prominence_id_index" ON "team_cards" USING btree ("prominence","id");--> statement-breakpoint
CREATE INDEX "team_seasons_season_id_index" ON "team_seasons" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "club_ratings_pool_id_index" ON "club_ratings" USING btree ("pool_id");--> statement-breakpoint
CREATE INDEX "league_ratings_pool_id_index" ON "league_ratings" USING btree ("pool_id");--> statement-breakpoint
CREATE INDEX "highlights_published_at_id_index" ON "highlights" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "highlights_match_id_index" ON "highlights" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "highlights_video_url_index" ON "highlights" USING hash ("video_url");--> statement-breakpoint
CREATE INDEX "matches_season_id_index" ON "matches" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "matches_home_team_id_away_team_id_index" ON "matches" USING btree ("home_team_id","away_team_id");--> statement-breakpoint
CREATE INDEX "matches_home_team_id_sort_at_index" ON "matches" USING btree ("home_team_id","sort_at");--> statement-breakpoint
CREATE INDEX "matches_away_team_id_sort_at_index" ON "matches" USING btree ("away_team_id","sort_at");--> statement-breakpoint
CREATE INDEX "matches_status_sort_at_index" ON "matches" USING btree ("status","sort_at");--> statement-breakpoint
CREATE INDEX "given_player_stats_season_id_index" ON "given_player_stats" USING btree ("season_id");--> statement-breakpoint
CREATE INDEX "players_team_id_index" ON "players" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "player_terms_id_index" ON "player_terms" USING btree ("id");--> statement-breakpoint
CREATE INDEX "player_terms_exact_index" ON "player_terms" USING btree ("term","prominence","id") WHERE whole_name;--> statement-breakpoint
CREATE INDEX "player_terms_stem_4_index" ON "player_terms" USING btree (left("term", 4),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "player_terms_stem_3_index" ON "player_terms" USING btree (left("term", 3),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "player_terms_stem_2_index" ON "player_terms" USING btree (left("term", 2),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "player_terms_stem_1_index" ON "player_terms" USING btree (left("term", 1),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "team_terms_id_index" ON "team_terms" USING btree ("id");--> statement-breakpoint
CREATE INDEX "team_terms_exact_index" ON "team_terms" USING btree ("term","prominence","id") WHERE whole_name;--> statement-breakpoint
CREATE INDEX "team_terms_stem_4_index" ON "team_terms" USING btree (left("term", 4),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "team_terms_stem_3_index" ON "team_terms" USING btree (left("term", 3),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "team_terms_stem_2_index" ON "team_terms" USING btree (left("term", 2),"whole_name","prominence","id","term","words");--> statement-breakpoint
CREATE INDEX "team_terms_stem_1_index" ON "team_terms" USING btree (left("term", 1),"whole_name","prominence","id","term","words");