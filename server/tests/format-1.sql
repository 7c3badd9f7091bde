-- A database of the first format, made through the API and saved with pg_dump. Never edit it: every later release must open it.
CREATE SCHEMA drizzle;
CREATE TYPE public.duel_status AS ENUM (
    'pending',
    'accepted',
    'done',
    'expired'
);
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.classes (
    code text NOT NULL,
    created_by uuid,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.duels (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    class_code text NOT NULL,
    from_member_id uuid NOT NULL,
    to_member_id uuid NOT NULL,
    question_ids text[] NOT NULL,
    from_score smallint,
    to_score smallint,
    status public.duel_status NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.members (
    class_code text NOT NULL,
    member_id uuid NOT NULL,
    user_id uuid NOT NULL,
    nickname text NOT NULL,
    avatar_equipped jsonb NOT NULL,
    joined_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '89cde5da8dd3236320f39f21b3ca8bde6962b0a78bbc793b40d638ae4ad8c7cf', 1799216538303);
INSERT INTO public.classes VALUES ('CLASSE', 'dd213ad7-4aa9-40a4-a148-5d97dbbb07cb', '2027-01-06 09:00:08+00');
INSERT INTO public.duels VALUES ('24e6dc48-6507-4ecf-bb56-3c6761a66158', 'CLASSE', '0f026400-1090-4452-9b7a-fd3eb82acfcf', '93fcc356-74fe-43da-b2f1-c4df36bec0af', '{aaaa1,bbbb2,cccc3,dddd4,eeee5,ffff6,gggg7,hhhh8}', 7, 5, 'done', '2027-01-06 09:00:14+00');
INSERT INTO public.duels VALUES ('9e97568a-5b8c-4ede-81eb-08b847fbc1f6', 'CLASSE', '0f026400-1090-4452-9b7a-fd3eb82acfcf', '93fcc356-74fe-43da-b2f1-c4df36bec0af', '{aaaa1,bbbb2,cccc3,dddd4,eeee5,ffff6,gggg7,hhhh8}', 4, NULL, 'pending', '2027-01-06 09:00:21+00');
INSERT INTO public.members VALUES ('CLASSE', '0f026400-1090-4452-9b7a-fd3eb82acfcf', 'dd213ad7-4aa9-40a4-a148-5d97dbbb07cb', 'Léa', '{"pet": "fox", "hair": "braids"}', '2027-01-06 09:00:10+00');
INSERT INTO public.members VALUES ('CLASSE', '93fcc356-74fe-43da-b2f1-c4df36bec0af', '70ce650b-826b-4648-8bc0-8b5dbf8c3ca5', 'Tom', '{"pet": "fox", "hair": "braids"}', '2027-01-06 09:00:12+00');
INSERT INTO public.sessions VALUES ('f7cbdd844e5c64a637f48eedebe1347a306e346a9fb92aed62c85732f8dc9e84', 'dd213ad7-4aa9-40a4-a148-5d97dbbb07cb', '2028-01-06 09:00:03+00');
INSERT INTO public.sessions VALUES ('fa7967f9bce4ef5d8b12962f65487599d2ce2b37c81bf240523812fe490674ea', '70ce650b-826b-4648-8bc0-8b5dbf8c3ca5', '2028-01-06 09:00:06+00');
INSERT INTO public.users VALUES ('dd213ad7-4aa9-40a4-a148-5d97dbbb07cb', 'lea@example.org', '$argon2id$v=19$m=19456,t=2,p=1$l6rVo62gr3et3642Mjae6w$rMNXMp5qrMMFgVtD+Zw9zEUOb2AUCSIyBgXUipLi+4A', '2027-01-06 09:00:01+00');
INSERT INTO public.users VALUES ('70ce650b-826b-4648-8bc0-8b5dbf8c3ca5', 'tom@example.org', '$argon2id$v=19$m=19456,t=2,p=1$8xUmADGQKKEqEDKW3RG3Jw$yJV6Vq6XKPmCsIth5Fbl6JafKRAHgy0XeMzYlGAnNXU', '2027-01-06 09:00:04+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.classes
    ADD CONSTRAINT classes_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.duels
    ADD CONSTRAINT duels_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_class_code_member_id_pk PRIMARY KEY (class_code, member_id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT one_class_per_child UNIQUE (user_id, member_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX duels_by_challenged ON public.duels USING btree (class_code, to_member_id);
CREATE INDEX duels_by_challenger ON public.duels USING btree (class_code, from_member_id);
CREATE UNIQUE INDEX one_open_duel_per_pair ON public.duels USING btree (class_code, LEAST(from_member_id, to_member_id), GREATEST(from_member_id, to_member_id)) WHERE (status = ANY (ARRAY['pending'::public.duel_status, 'accepted'::public.duel_status]));
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.classes
    ADD CONSTRAINT classes_created_by_users_id_fk FOREIGN KEY (created_by) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.duels
    ADD CONSTRAINT duels_from_member FOREIGN KEY (class_code, from_member_id) REFERENCES public.members(class_code, member_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.duels
    ADD CONSTRAINT duels_to_member FOREIGN KEY (class_code, to_member_id) REFERENCES public.members(class_code, member_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_class_code_classes_code_fk FOREIGN KEY (class_code) REFERENCES public.classes(code) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
