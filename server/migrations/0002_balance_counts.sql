-- Keeps each game's tally equal to its votes, also when a deleted account takes its votes along.
CREATE FUNCTION count_balance_votes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  direction integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  vote record;
BEGIN
  -- In one order, so that two accounts deleted at once cannot deadlock.
  FOR vote IN SELECT game_id, choice FROM changed ORDER BY game_id LOOP
    UPDATE balance_games
    SET votes_a = votes_a + direction * (vote.choice = 'A')::integer,
        votes_b = votes_b + direction * (vote.choice = 'B')::integer
    WHERE id = vote.game_id;
  END LOOP;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER balance_votes_added AFTER INSERT ON balance_votes
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_balance_votes();
--> statement-breakpoint
CREATE TRIGGER balance_votes_removed AFTER DELETE ON balance_votes
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_balance_votes();
